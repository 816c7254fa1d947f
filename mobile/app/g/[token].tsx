export { GroupLinkScreen as default } from '@/components/groups/GroupLinkScreen';

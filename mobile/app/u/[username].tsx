export { FriendLinkScreen as default } from '@/components/friends/FriendLinkScreen';

export { InboxScreen as default } from '@/components/news/InboxScreen';

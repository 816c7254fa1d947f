export { AddFriendScreen as default } from '@/components/friends/AddFriendScreen';

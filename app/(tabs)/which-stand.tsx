export { WhichStandScreen as default } from '@/ui/ranking/WhichStandScreen';

export { NotFoundScreen as default } from '@/shared/shell/NotFoundScreen';

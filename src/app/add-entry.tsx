export { AddEntryScreen as default } from '@/features/history/entry/AddEntryScreen';

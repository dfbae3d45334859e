export { ParentLibraryScreen as default } from '@/features/parent-library/ParentLibraryScreen';

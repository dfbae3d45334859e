export { ParentLayout as default } from '@/features/parent/ParentLayout';

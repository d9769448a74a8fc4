export { PhotoSourceSheet } from './photo-source-sheet';
export { usePendingPhoto } from './use-pending-photo';

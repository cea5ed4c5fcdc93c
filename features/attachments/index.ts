import './locales';

export { type Choice, type ChosenFile, uploadFile } from './choose';
export { FileChooser } from './components/FileChooser';
export { FilesField } from './components/FilesField';
export { AttachmentTile, ChosenFileTile } from './components/FileTile';
export { SendButton } from './components/SendButton';
export { StoredImage } from './components/StoredImage';

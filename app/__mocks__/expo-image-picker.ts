export { getDocumentAsync as launchImageLibraryAsync } from 'expo-document-picker';

export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible' };

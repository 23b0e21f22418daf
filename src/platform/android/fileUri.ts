const fileScheme = 'file://';

export function toFileUri(path: string): string {
  return fileScheme + path.split('/').map(encodeURIComponent).join('/');
}

export function fromFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(fileScheme.length));
}

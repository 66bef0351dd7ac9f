/** A file on the device, or behind an object URL in a browser. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

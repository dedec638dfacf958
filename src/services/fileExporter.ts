export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileExporter {
  exportFile: (file: TextFile) => Promise<void>;
}

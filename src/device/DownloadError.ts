export class DownloadError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number) {
    super(`Download failed with HTTP status ${statusCode}`);
    this.name = 'DownloadError';
    this.statusCode = statusCode;
  }
}

/** An in-memory double of the part of expo-file-system that the app uses. */

const INITIAL_CONTAINER_URI = 'file:///containers/initial';

let containerUri = INITIAL_CONTAINER_URI;
let contentsByUri = new Map<string, Buffer>();

export const Paths = {
  get cache() {
    return `${containerUri}/Caches`;
  },
  get document() {
    return `${containerUri}/Documents`;
  },
};

export class File {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists(): boolean {
    return contentsByUri.has(this.uri);
  }

  get size(): number {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }

  async write(content: string, options?: { encoding?: 'utf8' | 'base64' }): Promise<void> {
    contentsByUri.set(this.uri, Buffer.from(content, options?.encoding));
  }

  async text(): Promise<string> {
    return getContent(this.uri).toString('utf8');
  }

  async base64(): Promise<string> {
    return getContent(this.uri).toString('base64');
  }

  delete(): void {
    if (!contentsByUri.delete(this.uri)) {
      throw new Error(`No file at ${this.uri}`);
    }
  }
}

function getContent(uri: string): Buffer {
  const content = contentsByUri.get(uri);
  if (!content) {
    throw new Error(`No file at ${uri}`);
  }
  return content;
}

/** Moves the app's directories and their files, as iOS does on an update. */
export function moveContainer(destinationUri: string): void {
  contentsByUri = new Map(
    [...contentsByUri].map(([uri, content]) => [
      uri.replace(containerUri, destinationUri),
      content,
    ]),
  );
  containerUri = destinationUri;
}

export function resetFileSystem(): void {
  containerUri = INITIAL_CONTAINER_URI;
  contentsByUri = new Map();
}

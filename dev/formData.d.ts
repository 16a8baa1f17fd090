import type {UploadPart} from '../src/device/types';

// This project checks src/ against the DOM's types, whose FormData takes no file descriptor.
declare global {
  interface FormData {
    append(name: string, value: UploadPart): void;
  }
}

import './preview.css';
import {API_BASE_URL_KEY} from './previewSettings';

const MAX_PHONE_WIDTH = 600;

const apiBaseUrl: string =
  localStorage.getItem(API_BASE_URL_KEY) ?? import.meta.env.VITE_API_URL ?? 'http://localhost:3000';

const root = document.getElementById('root');
if (!root) {
  throw new Error('index.html has no #root element');
}

if (window.innerWidth > MAX_PHONE_WIDTH) {
  const {mountPhoneFrame} = await import('./mountPhoneFrame');
  mountPhoneFrame(root, apiBaseUrl);
} else {
  const {mountApp} = await import('./mountApp');
  await mountApp(root, apiBaseUrl);
}

import type {photos as english} from '../en/photos';

export const photos: typeof english = {
  source: {camera: 'Kamera', gallery: 'Galari'},
  position: 'Picha {{position}} kati ya {{total}}',
  remove: 'Ondoa picha {{position}}',
  status: {
    queued: 'Picha {{position}}, inasubiri kupakiwa',
    offline: 'Picha {{position}}, inasubiri mtandao',
    uploading: 'Picha {{position}}, inapakiwa, {{percent}}%',
    uploaded: 'Picha {{position}}, imepakiwa',
    failed: 'Picha {{position}}, haikupakiwa. Jaribu tena',
  },
  uploadFailed: 'Picha haikupakiwa. Iko salama kwenye simu hii: iguse ili kujaribu tena.',
  unreadable:
    'Picha haikufunguka au haikuhifadhiwa. Jaribu nyingine, au ongeza nafasi kwenye simu.',
  cameraFailed: 'Kamera haikufunguka. Jaribu tena, au tumia galari.',
  galleryFailed: 'Galari haikufunguka. Jaribu tena, au tumia kamera.',
  camera: {
    shutter: 'Piga picha',
    torchOn: 'Washa tochi',
    torchOff: 'Zima tochi',
    privacy: 'Picha ni za faragha, na mahali ulipo hapahifadhiwi.',
    captureFailed: 'Picha haikupigwa. Jaribu tena.',
  },
  denied: {
    title: 'Kamera haijaruhusiwa',
    message: 'Ruhusu Kabidhi kutumia kamera kwenye Mipangilio, au chagua picha uliyo nayo tayari.',
    useGallery: 'Chagua kwenye galari',
  },
  viewer: {
    previous: 'Picha iliyotangulia',
    next: 'Picha inayofuata',
    zoomIn: 'Kuza picha',
    zoomOut: 'Punguza picha',
    loadFailed: 'Picha hii haikufunguka.',
    offline: 'Picha hii bado haipo kwenye simu hii. Itafunguka mtandao ukirudi.',
  },
};

import common from './common.json';
import editor from './editor.json';
import features from './features.json';
import files from './files.json';
import imageExport from './imageExport.json';
import library from './library.json';
import settings from './settings.json';

export const pt = { common, editor, features, files, imageExport, library, settings };

/** The browser entry point: the app with stand-ins for the device services. */
import { registerApp } from '../../register-app';
import { previewDeviceServices } from './device';

// Match the phone: no synthetic bold, no focus ring on text inputs, and Simplified Chinese glyph variants.
const style = document.createElement('style');
style.textContent = '* { font-synthesis: none } input, textarea { outline: none }';
document.head.append(style);
document.documentElement.lang = 'zh-CN';

registerApp(previewDeviceServices, 'http://127.0.0.1:8000');

// The browser has the same WebSocket API as the phone.
export { liveSocket } from '@/services/device/live-socket';

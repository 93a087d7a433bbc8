export { buildPreviewBundle as default } from '@/dev/servers/expoServer';

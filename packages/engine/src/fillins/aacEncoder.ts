import { registerAacEncoder } from '@mediabunny/aac-encoder';

registerAacEncoder();

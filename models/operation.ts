/** Work that needs its device to stay connected. */
export type Operation = 'mission' | 'recording' | 'firmwareUpdate';

/**
 * What keeps the app running off screen: Android's foreground service, or one of two background modes on iOS.
 * `bluetooth` lasts only about 10 s beyond the last received data.
 */
export type BackgroundMode = 'service' | 'location' | 'bluetooth';

/** The iOS bundle identifier and the Android application id. */
export const APP_ID = 'com.tallycrate.app';

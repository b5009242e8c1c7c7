// Read by the library at import. Without it, the library opens every installed font, which costs tens of
// megabytes. It still searches them for a character that the bundled fonts lack.
process.env.DISABLE_SYSTEM_FONTS_LOAD = '1';

export const { createCanvas, GlobalFonts } = await import('@napi-rs/canvas');

import sharp from 'sharp';

export type Rgb = readonly [red: number, green: number, blue: number];

/** The dimmer of the two text colours shown on a tint: where it can be read, both can. */
const QUIET_TEXT: Rgb = [0xb5, 0xb3, 0xc9];
const MIN_CONTRAST = 4.5;
const DARKENING_STEP = 0.97;
/** The sky is the top one of this many bands. */
const BANDS = 3;

function linear(channel: number): number {
  const share = channel / 255;
  return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
}

/** Relative luminance, as WCAG defines it. */
function luminance([red, green, blue]: Rgb): number {
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

export function contrast(text: Rgb, ground: Rgb): number {
  return (luminance(text) + 0.05) / (luminance(ground) + 0.05);
}

/** Keeps the hue, and darkens only as far as light text needs. */
export function darkenForText(colour: Rgb): Rgb {
  if (contrast(QUIET_TEXT, colour) >= MIN_CONTRAST) return colour;
  const darken = (channel: number) => Math.floor(channel * DARKENING_STEP);
  return darkenForText([darken(colour[0]), darken(colour[1]), darken(colour[2])]);
}

/** The colour of an image's sky as #RRGGBB, dark enough to stand behind the player's text. */
export async function tintOf(image: Buffer): Promise<string> {
  const bands = await sharp(image).resize(1, BANDS, { fit: 'fill' }).raw().toBuffer();
  const tint = darkenForText([bands.readUInt8(0), bands.readUInt8(1), bands.readUInt8(2)]);
  return `#${Buffer.from(tint).toString('hex').toUpperCase()}`;
}

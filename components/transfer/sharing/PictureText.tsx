import {Roboto_700Bold} from '@expo-google-fonts/roboto/700Bold';
import {
  PaintStyle,
  Paragraph,
  Skia,
  StrokeJoin,
  useTypeface,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import {createContext, use, useEffect, useMemo, type ReactElement} from 'react';

import {disposeLater} from '../../map/offline/skiaResources';
import {PICTURE_COLORS, PICTURE_WIDTH_DP} from './createPictureScene';

const FONT_FAMILY = 'Picture';
const HALO_WIDTH_DP = 3;
/** Wider than any name, so that no line wraps. */
const LAYOUT_WIDTH_DP = 4000;
const ANCHOR_FRACTIONS = {start: 0, middle: 0.5, end: 1};

export const FontContext = createContext<SkTypefaceFontProvider | undefined>(
  undefined,
);

interface PictureTextProps {
  text: string;
  x: number;
  /** Of the line's middle. */
  y: number;
  fontSize: number;
  color?: string;
  anchor?: keyof typeof ANCHOR_FRACTIONS;
  /** Wider text gets a smaller font. */
  maxWidthDp?: number;
  hasHalo?: boolean;
}

/** Null while loading. On a phone, a paragraph takes other scripts from the system's fonts. */
export function usePictureFonts(): SkTypefaceFontProvider | null {
  const typeface = useTypeface(Roboto_700Bold);
  return useMemo(() => {
    if (!typeface) {
      return null;
    }
    const fonts = Skia.TypefaceFontProvider.Make();
    fonts.registerFont(typeface, FONT_FAMILY);
    return fonts;
  }, [typeface]);
}

function createParagraph(
  fonts: SkTypefaceFontProvider | undefined,
  text: string,
  style: {fontSize: number; color: string; paintStyle: PaintStyle},
): SkParagraph {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(style.color));
  paint.setStyle(style.paintStyle);
  paint.setStrokeWidth(HALO_WIDTH_DP);
  paint.setStrokeJoin(StrokeJoin.Round);
  const fontFamilies = [FONT_FAMILY];
  const builder = Skia.ParagraphBuilder.Make({maxLines: 1}, fonts);
  builder.pushStyle({fontFamilies, fontSize: style.fontSize}, paint);
  builder.addText(text);
  const paragraph = builder.build();
  paragraph.layout(LAYOUT_WIDTH_DP);
  paint.dispose();
  return paragraph;
}

/** One line of text on a Skia canvas. */
export function PictureText({
  text,
  x,
  y,
  fontSize: maxFontSize,
  color = PICTURE_COLORS.labelText,
  anchor = 'middle',
  maxWidthDp = PICTURE_WIDTH_DP,
  hasHalo = false,
}: PictureTextProps): ReactElement[] {
  const fonts = use(FontContext);
  const paragraphs = useMemo(() => {
    const fill = {color, paintStyle: PaintStyle.Fill};
    const halo = {color: PICTURE_COLORS.outline, paintStyle: PaintStyle.Stroke};
    const unfitted = createParagraph(fonts, text, {
      ...fill,
      fontSize: maxFontSize,
    });
    const fontSize =
      maxFontSize * Math.min(1, maxWidthDp / unfitted.getLongestLine());
    unfitted.dispose();
    return (hasHalo ? [halo, fill] : [fill]).map(style =>
      createParagraph(fonts, text, {...style, fontSize}),
    );
  }, [fonts, text, maxFontSize, color, maxWidthDp, hasHalo]);
  useEffect(() => () => disposeLater(paragraphs), [paragraphs]);

  return paragraphs.map((paragraph, index) => (
    <Paragraph
      key={index}
      paragraph={paragraph}
      x={x - paragraph.getLongestLine() * ANCHOR_FRACTIONS[anchor]}
      y={y - paragraph.getHeight() / 2}
      width={LAYOUT_WIDTH_DP}
    />
  ));
}

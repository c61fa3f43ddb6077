import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";

export const fontAssets = { Roboto_400Regular, Roboto_700Bold };

const regular = "Roboto_400Regular";
const bold = "Roboto_700Bold";

export const textStyles = {
  brand: { fontFamily: bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof textStyles;

import { Share } from "react-native";

import type { ShareSheet } from "./share-sheet";

export const systemShareSheet: ShareSheet = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};

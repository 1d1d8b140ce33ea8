import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/ports/device';

/** In points. iOS takes its margins from here, and Android from the document's `@page` rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export const shareSheet: ShareSheet = {
  async shareText({ title, message }) {
    await Share.share({ title, message }, { subject: title, dialogTitle: title });
  },
  async sharePdf({ title, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    await shareAsync(uri, { dialogTitle: title, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};

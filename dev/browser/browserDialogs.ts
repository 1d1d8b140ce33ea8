import type { Dialogs, ShareSheet } from '@/ports/device';

/** The document's own margins apply only in print. */
const PAGE_PREVIEW_STYLE =
  '<style media="screen">body { max-width: 180mm; margin: auto; padding: 24px; }</style>';

function createTextElement(tagName: 'h2' | 'p' | 'button', textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Resolves with the label of the clicked button, or with an empty string when the dialog is dismissed. */
function showDialog(title: string, message: string, buttonLabels: string[]): Promise<string> {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'system-dialog',
    role: 'alertdialog',
  });
  const footer = document.createElement('footer');
  for (const label of buttonLabels) {
    footer.append(Object.assign(createTextElement('button', label), { onclick: () => dialog.close(label) }));
  }
  dialog.append(createTextElement('h2', title), createTextElement('p', message), footer);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

export const browserDialogs: Dialogs = {
  requestConfirmation: async ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) =>
    (await showDialog(title, message, [cancelLabel, confirmLabel])) === confirmLabel,
};

export const browserShareSheet: ShareSheet = {
  async shareText({ title, message }) {
    if ((await showDialog(title, message, ['Done', 'Copy'])) === 'Copy')
      await navigator.clipboard.writeText(message);
  },
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html, PAGE_PREVIEW_STYLE], { type: 'text/html' })));
  },
};

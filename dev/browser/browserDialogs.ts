import type { Dialogs } from '../../src/services/dialogs/dialogs';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  text: string,
  cssText: string,
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.textContent = text;
  element.style.cssText = cssText;
  return element;
}

const BUTTON_STYLE =
  'flex:1;min-height:44px;border:0;border-radius:12px;background:light-dark(#E9E9EE,#2C2C2E);font:15px Inter_600SemiBold';

/** `Alert` does nothing in a browser, so a modal `<dialog>` takes its role. */
export const browserDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const dialog = createElement(
        'dialog',
        '',
        'color-scheme:light dark;width:250px;padding:20px;border:1px solid #8E8E93;border-radius:20px',
      );
      const buttons = createElement('div', '', 'display:flex;gap:8px');
      const cancelButton = createElement('button', cancelLabel, BUTTON_STYLE);
      const confirmButton = createElement(
        'button',
        confirmLabel,
        `${BUTTON_STYLE};color:${isDestructive ? 'light-dark(#C21F15,#FF8078)' : 'light-dark(#0060CC,#64B0FF)'}`,
      );
      cancelButton.onclick = () => dialog.close();
      confirmButton.onclick = () => dialog.close('confirmed');
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirmed');
      };
      dialog.role = 'alertdialog';
      dialog.ariaLabel = title;
      buttons.append(cancelButton, confirmButton);
      dialog.append(
        createElement('div', title, 'font:17px Inter_600SemiBold'),
        createElement('p', message, 'font:14px/20px Inter_400Regular;white-space:pre-line'),
        buttons,
      );
      document.body.append(dialog);
      dialog.showModal();
    }),
};

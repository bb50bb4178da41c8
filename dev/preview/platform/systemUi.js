const BANNER_DURATION_MS = 5000;

const createElement = (tagName, properties, ...children) => {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
};

export const showBanner = (text, onPress) => {
  const banner = createElement('button', {
    className: 'system-banner',
    ariaLabel: 'System banner',
    onclick: () => {
      banner.remove();
      onPress?.();
    },
  });
  banner.dataset.text = text;
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
};

const createDownloadLink = file =>
  createElement(
    'a',
    { href: URL.createObjectURL(file), download: file.name },
    file.name,
  );

export const downloadFile = file => createDownloadLink(file).click();

/** Resolves when the sheet is closed. */
export const showShareSheet = file =>
  new Promise(resolve => {
    const sheet = createElement(
      'dialog',
      {
        className: 'system-sheet',
        ariaLabel: 'Share sheet',
        onclose: () => resolve(sheet.remove()),
      },
      createElement(
        'form',
        { method: 'dialog' },
        createDownloadLink(file),
        createElement('button', {}, 'Done'),
      ),
    );
    document.body.append(sheet);
    sheet.showModal();
  });

/** Resolves with the chosen files, or with none on cancel. */
export const chooseFiles = ({ accept, multiple = false }) =>
  new Promise(resolve => {
    const input = createElement('input', {
      type: 'file',
      accept,
      multiple,
      onchange: () => resolve([...input.files]),
      oncancel: () => resolve([]),
    });
    input.click();
  });

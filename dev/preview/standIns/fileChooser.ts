/** Opens the browser's file chooser. Resolves with no file when cancelled. */
export function chooseFiles(accept: string, multiple: boolean) {
  return new Promise<File[]>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

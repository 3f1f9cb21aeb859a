import type { ExternalDirectory, ExternalStorage } from '../../../src/services/externalStorage';
import type { PreviewConfig } from '../previewConfig';

const DIALOG_HTML = `
  <form>
    <h1>Choose a drive</h1>
    <button type="button" name="sample" class="primary">Sample drive</button>
    <p>Or any folder on this computer</p>
    <input name="path" aria-label="Folder path" autocomplete="off" spellcheck="false" />
    <nav aria-label="Folders"></nav>
    <p role="status"></p>
    <button>Choose this folder</button>
    <button type="button" name="cancel">Cancel</button>
  </form>`;

/** Stands in for the system's directory picker. Resolves to null if it is dismissed. */
export function showDirectoryDialog(
  storage: ExternalStorage,
  config: PreviewConfig,
): Promise<ExternalDirectory | null> {
  const dialog = document.createElement('dialog');
  dialog.innerHTML = DIALOG_HTML;
  const findElement = <Found extends HTMLElement>(selector: string): Found =>
    dialog.querySelector(selector) as Found;
  const pathInput = findElement<HTMLInputElement>('[name=path]');
  let chosenDirectory: ExternalDirectory | null = null;

  function showError(): void {
    findElement('[role=status]').textContent = "This folder can't be opened.";
  }

  async function chooseDirectory(directoryPath: string): Promise<void> {
    chosenDirectory = await storage.resolveDirectory(directoryPath);
    dialog.close();
  }

  function createSubdirectoryButton(parentPath: string, name: string): HTMLButtonElement {
    const button = Object.assign(document.createElement('button'), { type: 'button', textContent: name });
    button.onclick = () => {
      pathInput.value =
        name === '..'
          ? parentPath.replace(/[\\/][^\\/]*[\\/]?$/, '') || '/'
          : `${parentPath.replace(/\/$/, '')}/${name}`;
      listSubdirectories(pathInput.value).catch(showError);
    };
    return button;
  }

  async function listSubdirectories(directoryPath: string): Promise<void> {
    const entries = await storage.listDirectory((await storage.resolveDirectory(directoryPath)).uri);
    const names = entries
      .filter(({ isDirectory, name }) => isDirectory && !name.startsWith('.'))
      .map(({ name }) => name);
    findElement('nav').replaceChildren(
      ...['..', ...names].map((name) => createSubdirectoryButton(directoryPath, name)),
    );
    findElement('[role=status]').textContent = '';
  }

  pathInput.value = config.initialPickerPath;
  listSubdirectories(pathInput.value).catch(showError);
  findElement('[name=sample]').onclick = () => chooseDirectory(config.sampleDrivePath).catch(showError);
  findElement('[name=cancel]').onclick = () => dialog.close();
  findElement('form').onsubmit = (event) => {
    event.preventDefault();
    chooseDirectory(pathInput.value.trim()).catch(showError);
  };

  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(chosenDirectory);
    };
  });
}

import { buildSuggestion } from './factories';
import { pressButton, renderApp } from './renderApp';

/** Opens the editor on a new piece, with a reader that answers `suggestion`. */
export async function openEditor({
  suggestion = buildSuggestion(),
  pieces,
} = {}) {
  const scenario = await renderApp({ pieces });
  scenario.server.suggestion = suggestion;
  await pressButton('New piece');
  return scenario;
}

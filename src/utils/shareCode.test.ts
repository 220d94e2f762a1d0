import { createI18n } from '../i18n/createI18n';
import { parseShareCode } from './shareCode';

describe('parseShareCode', () => {
  it.each(['k7qm4xrd', ' K7QM 4XRD\n', 'k7-qm-4x-rd', 'K7QM–4XRD'])(
    'ignores the case and the separators of %j',
    text => {
      expect(parseShareCode(text)).toBe('K7QM4XRD');
    },
  );

  it.each(['en', 'es'])('finds the code in an invitation in %s', language => {
    const invitation = createI18n(language).t('sharing.code.invitation', {
      code: 'K7QM-4XRD',
    });

    expect(parseShareCode(invitation)).toBe('K7QM4XRD');
  });

  it.each(['', 'K7QM4XR', 'K7QM-4XRD9', 'K7QM/4XR'])('rejects %j', text => {
    expect(parseShareCode(text)).toBeNull();
  });
});

import { DIAGNOSIS_GROUPS } from '@nextword/domain/constants';
import { transliterateText } from '@nextword/domain/text';

const GROUP_PATTERNS = {
  language_development:
    /sprachentwicklung|language (development|delay)|late talker|dysgrammatis|\b(u?ses|sses|sev|dld)\b/,
  articulation: /arti[ck]ulation|dyslali|sigmatis|\blisp|aussprache/,
  auditory_processing:
    /auditive verarbeitung|auditory processing|\b(avws|apd)\b/,
  hearing: /hoerstoerung|schwerhoerig|hearing|cochlea/,
  aphasia: /aphasi/,
  dysarthria: /dysarthri/,
  fluency: /redefluss|stotter|polter|fluency|stutter|stammer|clutter/,
  voice: /\bstimm(e|st)|dysphoni|\bvoice/,
  swallowing: /schluckstoerung|dysphagi|swallowing/,
  myofunctional: /myofun[ck]tion|\bmfs\b/,
};

/** Returns the diagnosis group that free text names, or null if it names none or several. */
export function detectDiagnosisGroup(diagnosis) {
  const text = transliterateText(diagnosis);
  const groups = DIAGNOSIS_GROUPS.filter(group =>
    GROUP_PATTERNS[group].test(text),
  );
  return groups.length === 1 ? groups[0] : null;
}

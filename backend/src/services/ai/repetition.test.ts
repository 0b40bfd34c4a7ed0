import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { isOnlyRepetition } from './repetition';

const PROPERTY_OPTIONS = { seed: 20_240_611, numRuns: 500 };

const REPETITIVE_NOTES = {
  'one letter': 'a'.repeat(30),
  'one letter at the maximum length': 'a'.repeat(2_000),
  'one letter with a stray key': `${'a'.repeat(20)}s${'a'.repeat(20)}`,
  'several runs of letters': 'aaaaaaaaaabbbbbbbbbbcccccccccc',
  'one word twenty times': 'book '.repeat(20),
  'one word with varied case and punctuation':
    'Good, good. GOOD! good\ngood... Good?',
  'two words, each repeated': 'good good good good book book book book',
  'a phrase cut short':
    'I read the book I read the book I read the book I read th',
  'one kana': 'あ'.repeat(30),
  'one Japanese word': '面白い。'.repeat(10),
  'one Arabic word': 'كتاب '.repeat(10),
  'one emoji sequence': '👩‍👩‍👧'.repeat(10),
  digits: '1234567890'.repeat(3),
  punctuation: '.'.repeat(30),
  'zero-width padding': `a${'\u200B'.repeat(40)}`,
};

const NOTES_BY_LANGUAGE = {
  English: 'Darcy snubs Elizabeth at the ball.',
  Vietnamese: 'Kiều bán mình chuộc cha và nhờ em gái trả nghĩa cho Kim Trọng.',
  Indonesian: 'Anak-anak berlari-lari mengejar kupu-kupu pagi-pagi.',
  Hawaiian: 'Ua hele ʻo Hiʻiaka i Kauaʻi e kiʻi iā Lohiʻau.',
  Russian: 'Раскольников закладывает часы старухе и встречает Мармеладова.',
  Greek: 'Ο Οδυσσέας τυφλώνει τον Κύκλωπα και δραπετεύει.',
  Armenian: 'Հերոսը հեռանում է գյուղից և քաղաքում աշխատանք է փնտրում։',
  Georgian: 'ავთანდილი უცხო მოყმის საძებნელად მიემგზავრება.',
  Arabic: 'تحكي شهرزاد للملك قصة كل ليلة لكي تنجو من الموت.',
  Hebrew: 'הגיבור חוזר לירושלים ומגלה שאמו עזבה את הבית.',
  Amharic: 'በዛብህ ከቤተሰቡ ተለይቶ ሄደ፤ ከዚያም ሰብለን ማስተማር ጀመረ።',
  Hindi: 'होरी गाय खरीदना चाहता है, पर कर्ज़ में डूब जाता है।',
  Bengali: 'অপু আর দুর্গা ট্রেন দেখতে মাঠ পেরিয়ে ছুটে যায়।',
  Tamil: 'வந்தியத்தேவன் ஓலையுடன் தஞ்சைக்குப் புறப்படுகிறான்.',
  Thai: 'พลอยถูกส่งเข้าวังตั้งแต่เด็กและได้พบเพื่อนชื่อช้อย',
  Khmer: 'តួឯកចាកចេញពីភូមិដើម្បីទៅរកការងារនៅទីក្រុង',
  Burmese: 'ဇာတ်လိုက်သည် ရွာမှထွက်ပြီး မြို့တွင် အလုပ်ရှာသည်။',
  Tibetan: 'མི་ལ་རས་པས་མར་པའི་དོན་དུ་མཁར་བརྩིགས།',
  Japanese: '先生は毎月雑司ヶ谷の墓に参るが、その理由を私には話してくれない。',
  Chinese: '孙悟空大闹天宫，被如来压在五行山下，五百年后才被唐僧救了出来。',
  Korean: '영혜는 꿈을 꾼 뒤 고기를 먹지 않기로 하고 가족과 갈등한다.',
  Braille: '⠙⠁⠗⠉⠽⠀⠎⠝⠥⠃⠎⠀⠑⠇⠊⠵⠁⠃⠑⠞⠓⠀⠁⠞⠀⠞⠓⠑⠀⠃⠁⠇⠇',
};

const NOTES_WITH_REPEATS = {
  'a drawn-out word': `N${'o'.repeat(60)} Beth died`,
  'Chinese laughter around two characters': `${'哈'.repeat(28)}他输`,
  'Thai laughter': `พระเอกตกน้ำ${'5'.repeat(30)}`,
  'a Japanese tongue twister':
    'すもももももももものうち、ももももももももものうち、という話',
  'a repetitive quotation': 'Tomorrow, and tomorrow, and tomorrow',
  'a quoted refrain': 'Lear: never, never, never, never, never',
  'a list with one pattern': 'Ch 1: Pip. Ch 2: Joe. Ch 3: file. Ch 4: pie.',
  'one note pasted three times':
    'Ishmael shares a bed with Queequeg at the inn. '.repeat(3),
};

describe('isOnlyRepetition', () => {
  for (const [name, note] of Object.entries(REPETITIVE_NOTES)) {
    it(`flags ${name}`, () => {
      assert.equal(isOnlyRepetition(note), true);
    });
  }

  for (const [language, note] of Object.entries(NOTES_BY_LANGUAGE)) {
    it(`passes a note in ${language}`, () => {
      assert.equal(isOnlyRepetition(note), false);
    });
  }

  for (const [name, note] of Object.entries(NOTES_WITH_REPEATS)) {
    it(`passes ${name}`, () => {
      assert.equal(isOnlyRepetition(note), false);
    });
  }

  it('passes a real note whatever repetition surrounds it', () => {
    const padding = fc
      .tuple(fc.string({ unit: 'grapheme', maxLength: 8 }), fc.nat(60))
      .map(([unit, repeatCount]) => unit.repeat(repeatCount));
    const realNote = fc.constantFrom(...Object.values(NOTES_BY_LANGUAGE));

    fc.assert(
      fc.property(padding, realNote, padding, (prefix, note, suffix) => {
        assert.equal(isOnlyRepetition(prefix + note + suffix), false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('flags the start of any real note repeated three times or more', () => {
    const realNote = fc.constantFrom(...Object.values(NOTES_BY_LANGUAGE));

    fc.assert(
      fc.property(
        realNote,
        fc.integer({ min: 1, max: 20 }),
        fc.integer({ min: 3, max: 90 }),
        (note, unitLength, repeatCount) => {
          const unit = `${note.slice(0, unitLength)} `;
          assert.equal(isOnlyRepetition(unit.repeat(repeatCount)), true);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

import { classifyTags, readLabelTags } from './classifyLabel';

const LABELS_BY_CONCEPT = {
  basePay: ['Nor.Kazanç', 'Normal Çalışma Toplamı'],
  basePart: [
    'Maaş Tutarı',
    'Normal Mesai',
    'Hafta Tatili',
    'Genel Tatil',
    'Ücretli İzin',
    'Yıllık İzin',
    'Yıllık Ücr. İzin',
    'Evlilik İzni',
    'Rapor Ücreti',
  ],
  absenceCut: ['Eksik Gün', 'Ücretsiz İzin', 'Ücretsiz Doğum İzni'],
  overtimePart: ['Fazla mes.', 'F.Mesai', 'FM %50', 'Tatil mes.', 'Bayram/R.T.', 'Hafta Tatili Çalışması'],
  extraEarning: [
    'Prim',
    'İkramiye',
    'Yemek Yardımı',
    'Teşvik Primi',
    'Bayram Parası',
    'İzin Parası',
    'Kullanılmayan İzin Ücreti',
    'Telefon Yardımı',
  ],
  contractRate: ['Aylık Ücret', 'Birim Ücret', 'Ücret G/S'],
  grossTotal: ['Top.Kazanç', 'Tüm Kazançlar', 'Ödemeler Toplamı', 'Toplam Brüt Gelir', 'Gelir Toplamı'],
  sgkBase: ['SSK M.', 'Sigorta Matrahı', 'Prime Esas Kazanç', 'Sigorta Günü ve Matrahı'],
  sgkWorker: ['SSK İşçi', 'SGK Primi', 'Sigorta Kesintisi', 'Sigorta ahıs Tutarı', 'SGDP', 'SÝGORTA PRÝMÝ'],
  unemployment: ['İşsizlik Sig.', 'İşs.P.İşçi', 'İss.Sig. Kesintisi', 'sizlik ahıs Tutarı'],
  taxBase: ['G.V.M', 'GV Matrahı', 'GELİR VERGİSİ MAT.', 'GELİRVERGİSİMATRAHI', 'Vergiye Tabi Kazanç'],
  cumulativeBaseStart: ['Dev. GV Matr.', 'Önceki Ay Matrah', 'Önceki Kümülatif GV Matrahı'],
  cumulativeBaseEnd: ['Top.GVM', 'Yıl İçi Toplam', 'Kümüle Vergi Mtrh.', 'Kümülatif Matrah'],
  taxBeforeExemption: ['Hesaplanan Gelir Vergisi', 'GV (İstisna öncesi)'],
  minWageTaxExemption: ['G.V. İstisna Tutarı', 'Asgari Ücret Gelir Vergisi', 'Asg.Ücr. Vergi İstisnası'],
  incomeTax: ['Kalan GV', 'Ödenecek GV', 'Kesilen Gelir Vergisi', 'İstisna Sonrası Gelir Vergisi'],
  plainIncomeTax: ['Gelir Vergisi', 'Gel.Ver.', 'GEL R VERG S'],
  plainStampDuty: ['Damga Vergisi', 'Damga V', 'D.V.'],
  otherDeductions: ['Öz.Kesinti', 'Özel Kesinti Toplamı'],
  deductionItem: [
    'Avans',
    'İcra',
    'Oto.Kat.BES',
    'Sendika',
    'Özel Sağlık Sigortası',
    'Telefon Kesintisi',
    'Önceki Ay Borcu',
    'Ayni Yardım Mahsubu',
  ],
  net: ['N.Ödenen', 'Ödenecek Tutar', 'Net İstihkak', 'Ele Geçen', 'Net Ödenen (GV+DV İstisnası Dahil)'],
  plainNet: ['Net Kazanç', 'Net Ücret'],
  ignored: [
    'SSK İşveren',
    'Sigorta Kurum Tutarı',
    'İşsizlik İşv.',
    'Önc. Ay Devir Matrah',
    'Vergi Numarası',
    'İcra Bakiyesi',
  ],
};

function classifyLabel(label: string, isOcr = false) {
  return classifyTags(readLabelTags(label, isOcr)).concept;
}

test.each(
  Object.entries(LABELS_BY_CONCEPT).flatMap(([concept, labels]) => labels.map((label) => [label, concept])),
)('reads "%s" as %s', (label, concept) => {
  expect(classifyLabel(label)).toBe(concept);
});

test.each([
  ['SEK Isci Payi', 'sgkWorker'],
  ['Gelir Vergisi Mafrahl', 'taxBase'],
  ['Dampa Verqisi', 'plainStampDuty'],
])('reads the misrecognized "%s" as %s', (label, concept) => {
  expect(classifyLabel(label, true)).toBe(concept);
});

test('does not correct the spelling of a text layer', () => {
  expect(classifyLabel('Dampa')).toBe('unknown');
});

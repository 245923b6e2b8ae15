/**
 * The vocabulary of payslip labels, by tag. A keyword that ends in `*` takes any suffix; the others match whole
 * words. Spaces and punctuation are ignored, so `gv` matches `G.V.`. The longest keyword wins, and a keyword
 * that is listed under several tags yields all of them.
 */
export const KEYWORDS = {
  // Subjects
  sgk: 'sgk*, ssk*, sskm, sgkm, sek, sck, sigorta*, sig, sgdp, sosyal güv*, sos güv*, sosyal sig*, destek prim*, prime, prime esas*, primine esas*, sigortaya esas*, pek, spek, social sec*, ssi',
  unemployment: 'işsizlik*, işsiz*, işs, işsz*, iş sig, unemploy*',
  tax: 'vergi*, verg, ver, vrg, gv, gvm, kgvm, vm, gel v, gelir v, vergiye esas*, vergisine esas*, stopaj*, tax',
  income: 'gelir*, gel, gv, gvm, gel v, gelir v, income',
  stamp: 'damga*, dam, dmg, dv, dvm, d ver*, stamp',

  // Roles of an amount within a subject
  base: 'matrah*, matr*, mtr*, mat, m, sskm, sgkm, gvm, kgvm, dvm, vm, pek, spek, esas, esas kazan*, prime esas*, primine esas*, sigortaya esas*, vergiye esas*, vergisine esas*, tabi, base, taxable',
  worker: 'işçi*, çi, şahıs*, çalışan*, personel*, sigortalı*, employee*',
  employer: 'işveren*, işv*, iş veren*, kurum*, employer*, maliyet*, cost, hazine*, devlet*',
  incentive: 'teşvik*',
  share: 'pay, payı, hisse*, share',
  exemption: 'istisna*, ist, istis*, muaf*, terkin*, mahsup edil*, exempt*',
  minWage: 'asgari*, asg*, aü, minimum wage',
  livingAllowance: 'agi, asgari geçim*, asg geç*',
  allowance: 'indirim*, ind, engelli*, sakatlık*',
  before: 'öncesi*, hesaplanan*, hesap, hes, istisnasız*, tahakkuk eden*, calculated, before',
  after: 'sonrası*, kalan*, kesilen*, kesilecek*, düşül*, after, payable',
  previous: 'önceki*, önc, dev, devreden*, devr, devir*, geçen*, geçmiş*, eski, dönem başı, previous',
  carryOver: 'devir*, sonraki*, aktarılan*, tavan*, taban*, aşan',
  cumulative:
    'kümül*, küm, kgvm, yıl içi, yıl başı*, yıllık, süregelen*, birikmiş*, birikimli*, cumulative, ytd',
  bracket: 'dilim*',

  // Totals
  total: 'toplam*, top, topl, tpl, tüm, yekün*, total*',
  gross: 'brüt*, gross',
  net: 'net, n öden*',
  paid: 'ödenen*, ödenecek*, n öden*, ele geçe*, eline geç*, net istihkak*, net ödeme*, bankaya*, yatan, yatırıl*, yatacak*, net pay*, take home, paid',
  earning: 'kazanç*, kaz, ödeme*, hakediş*, istihkak*, tahakkuk*, ekgelir*, earning*, payments',
  deduction: 'kesinti*, gider*, kes, kesint*, mahsub*, deduction*',
  legal: 'yasal*, kanuni*, statutory, legal',
  other: 'özel, öz, diğer*, diğ, çeşitli*, sair, muhtelif*, ek, ekgelir*, yan, sosyal, other*',

  // Earnings and deductions
  wage: 'ücret*, ücr, maaş*, maa, aylığı, salary, wage*',
  normal:
    'normal*, nor, norm, nrm, temel, asıl, kök, çıplak, esas ücret*, esas maaş*, baz, fiili, çalışılan*, base salary, base pay, basic, regular',
  paidLeave:
    'hafta tat*, hafta sonu*, h tatil*, h sonu, ht, genel tat*, g tatil*, resmi tat*, r tatil*, rt, tatil*, bayram*, ubgt, pazar, ücretli izin*, ücretli rapor*, rapor ücret*, yıllık izin*, yıllık izni*, yıllık ücr izin*, yıllık ücretli izin*, senelik izin*, izin*, izni*, mazeret*, annual leave',
  work: 'çalışma*, çal, çalış',
  shift: 'mesai*, mes',
  overtime: 'fazla*, zamlı, bayram rt, faz, fzl, fm, f mes*, f çalışma*, overtime',
  extra:
    'ikramiye*, yemek*, yol, ulaşım*, yardım*, yard, harçlı*, yakacak*, çocuk*, aile*, tazminat*, zam, zammı, bonus*, komisyon*, ödül*, ödeneği, erzak*, giyim*, ayni, huzur*, performans*, bayram para*, izin para*, kullanılmayan*, telefon yard*, meal, transport*',
  premium: 'prim, primi, primler*, prm, premium*',
  deductionItem:
    'avans*, icra*, bes, oks, bireysel em*, oto kat*, otomatik kat*, sendika*, aidat*, nafaka*, haciz*, borç*, önceki ay borc*, geçen ay borc*, telefon kes*, ceza*, taksit*, sağlık sig*, hayat sig*, özel sig*, advance*, pension*',
  outstanding: 'bakiye*, balance',
  absence: 'eksik*, devamsız*, ücretsiz*, rapor*, istirahat*, gelmedi*, unpaid*, absence*',
  rounding: 'yuvarlama*, küsurat*, rounding',
  monthly: 'aylık, monthly',
  unitRate: 'birim*, günlük, saatlik, saat ücret*, yevmiye*, sözleşme*, ücret gs, anlaşma*',

  // Column headers and personal data
  quantity: 'gün, günü, saat, saati, süre*, puantaj*, adet, miktar*, oran*, katsayı*, days, hours, rate',
  amount: 'tutar*, miktarı, bu ay*, cari*, dönem*, bordro*, amount, current',
  identifier: 'tckn, tc, kimlik*, iban, numara*, no, sicil*, kanun, tarih*, tel, telefon*, mersis',
  person: 'adı, ad, soyad*, isim, ismi, sayın, sn, name',
} as const;

/** `unknownWord` marks a word of three or more letters that matches no keyword. */
export type Tag = keyof typeof KEYWORDS | 'unknownWord';

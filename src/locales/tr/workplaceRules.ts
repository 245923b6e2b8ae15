const FULL_MONTH_SCENARIO = 'Senin maaşınla, bu ay';

export const workplaceRules = {
  title: 'İş yeri kuralları',
  summary: 'Hafta tatili, rapor, BES, emeklilik',
  introduction:
    'Her iş yeri bordroyu biraz farklı hesaplar. Hesabımız bordronla tutmuyorsa kuralları iş yerine göre ayarla.',
  sections: { schedule: 'Çalışma düzenin', personal: 'Kesinti ve indirimlerin', payroll: 'Bordro hesabı' },
  examples: {
    gain: 'Eline %{amount} daha fazla geçer',
    loss: 'Eline %{amount} daha az geçer',
    noEffect: 'Eline geçen değişmez',
    netPay: 'Eline %{amount} geçer',
    grossPay: 'Netin aynı kalır, brütün %{amount} olur',
    exemption: 'Verginden %{amount} düşülür',
    mealPay: '%{dayCount} iş günü × %{dailyRate} = %{amount}',
  },
  weeklyRestDay: {
    title: 'Hafta tatili',
    question: 'Hafta tatilin hangi gün?',
    explanation:
      'O gün çalışırsan mesai türü “Hafta tatili” olarak seçili gelir. İzne çıktığında o gün izninden düşmez.',
    scenario: 'Örnek: hafta tatilinde 7,5 saat çalışırsan',
  },
  weeklyWorkDayCount: {
    title: 'Haftalık iş günü',
    question: 'Haftada kaç gün çalışıyorsun?',
    explanation:
      'Günlük ödenen yemek ve yol parasının gün sayısını belirler; maaşını değiştirmez. 5 gün seçersen hafta tatilinden önceki gün de tatil sayılır.',
    scenario: 'Örnek: bu ay günlük yemek parası',
  },
  holidayPayMode: {
    title: 'Resmî tatil mesaisi',
    question: 'Bayramda çalışınca nasıl ödeniyor?',
    explanation:
      'Bazı iş yerleri çalıştığın saati katsayıyla çarpar. Bazıları kaç saat çalışırsan çalış bir yevmiye verir, 7,5 saati aşan kısmı da hafta içi mesaisi sayar. Arifede yevmiye ve saat sınırı yarıya iner.',
    scenario: 'Örnek: bayramda 7,5 saat çalışırsan',
    values: { multiplier: 'Saat başına, katsayıyla', dailyWage: 'Gün başına bir yevmiye' },
  },
  sickPayMode: {
    title: 'Raporlu günler',
    question: 'Raporlu olduğun günler maaşından kesiliyor mu?',
    explanation:
      'SGK rapor parasını üçüncü günden başlayarak ayrıca öder; o para bu hesaba girmez. Bazı iş yerleri ilk iki günü, bazıları raporun tamamını kesmeden öder.',
    scenario: 'Örnek: 3 gün üst üste rapor alırsan',
    values: { unpaid: 'Hepsi kesiliyor', firstTwoDaysPaid: 'İlk iki gün ödeniyor', paid: 'Hiç kesilmiyor' },
  },
  absenceDayBasis: {
    title: 'Eksik gün hesabı',
    question: 'Eksik günün olunca ay kaç gün sayılıyor?',
    explanation:
      'Bazı bordrolar her ayı 30 gün sayar, bazıları ayın gerçek gün sayısından düşer. 31 günlük bir ayda bir gün gelmediğinde bordronda 29 gün yazıyorsa ilki, 30 gün yazıyorsa ikincisi geçerli.',
    scenario: 'Örnek: 31 günlük bir ayda 1 gün gelmezsen',
    values: { thirtyDay: 'Her ay 30 gün', calendar: 'Ayın gerçek gün sayısı' },
  },
  netContractBasis: {
    title: 'Net maaşta mesai',
    question: 'Mesai ve eksik gün hangi tutardan hesaplanıyor?',
    explanation:
      'Yalnızca net maaşla anlaştıysan fark eder. Bazı iş yerleri saat ücretini maaşın brüt karşılığından bulur, bazıları netinden bulup vergisini üstlenir.',
    scenario: 'Örnek: net maaşla 10 saat mesai yaparsan',
    values: { gross: 'Brüt karşılığından', net: 'Net maaşımdan' },
  },
  exemptionBasis: {
    title: 'Asgari ücret istisnası',
    question: 'İstisna hangi aydan başlayarak sayılıyor?',
    explanation:
      'Maaşının asgari ücret kadarından vergi alınmaz ve bu indirim yıl ilerledikçe artar. Yalnızca işe girdiğin yıl fark eder: bazı bordro programları Ocak’tan, bazıları işe girdiğin aydan sayar.',
    scenario: 'Örnek: Temmuz’da işe girseydin, Aralık’ta',
    values: { calendarYear: 'Ocak’tan', hireMonth: 'İşe girdiğim aydan' },
  },
  isRetired: {
    title: 'Emeklilik',
    question: 'Emekli olduğun hâlde çalışıyor musun?',
    explanation:
      'Çalışan emekliden SGK payı yerine daha düşük olan destek primi (SGDP) kesilir; işsizlik sigortası kesilmez.',
    scenario: FULL_MONTH_SCENARIO,
    values: { notRetired: 'Emekli değilim', retired: 'Emekliyim, çalışıyorum' },
  },
  disabilityDegree: {
    title: 'Engellilik indirimi',
    question: 'Engellilik vergi indirimin var mı?',
    explanation:
      'Vergi dairesinden indirim belgen varsa, derecene göre belirlenen tutar her ay vergi matrahından düşülür.',
    scenario: FULL_MONTH_SCENARIO,
    values: {
      none: 'Yok',
      degree1: '1. derece (%80 ve üzeri)',
      degree2: '2. derece (%60–79)',
      degree3: '3. derece (%40–59)',
    },
  },
  pensionRate: {
    title: 'BES kesintisi',
    question: 'Maaşından otomatik BES kesiliyor mu?',
    explanation:
      'Otomatik katılımda her ay SGK matrahının bir yüzdesi, çoğunlukla %3’ü kesilir. Sabit tutar ödüyorsan onu “Ek ödeme ve kesintiler”e ekle.',
    scenario: FULL_MONTH_SCENARIO,
    presets: 'Hazır oranlar',
    none: 'Kesilmiyor',
    field: 'Kesinti oranı',
  },
};

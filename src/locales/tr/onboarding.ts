export const onboarding = {
  tagline: 'Ay sonunda eline ne geçeceğini bugünden bil.',
  example: { title: 'Örnek bir ayda ele geçen', overtime: '%{hours} mesai', leave: '%{days} izin' },
  benefits: {
    calendar: { title: 'Mesaini takvime işle', detail: 'Mesai, izin ve rapor üç dokunuşta' },
    takeHome: { title: 'Netini kuruşu kuruşuna gör', detail: 'SGK, vergi dilimi ve istisnalar dahil' },
    privacy: { title: 'Kayıtların telefonunda kalır', detail: 'Üyelik yok, internet gerekmez' },
  },
  start: 'Başlayalım',
  restoreBackup: 'Yedekten geri yükle',
  progress: 'Adım %{stepNumber} / %{stepCount}',
  finish: 'Kaydet ve başla',
  salary: {
    title: 'Maaşın',
    description: 'Maaşın ve işe giriş tarihin yeterli.',
    startDateRequired: 'İşe giriş tarihini de seç.',
  },
  overtime: {
    title: 'Mesai ücretin',
    description: 'Çoğu iş yeri bu katsayıları kullanır. Emin değilsen olduğu gibi bırak.',
  },
  details: {
    title: 'Son ayrıntılar',
    description: 'Hepsi isteğe bağlı. Sonra Ayarlar’dan da ekleyebilirsin.',
    retired: 'Emekliyim, çalışıyorum',
    retiredHint: 'SGK kesintin daha düşük olur',
    payslipTitle: 'Bordron varsa vergini tam hesaplayalım',
    noPayslipYet:
      'Bu yıl için henüz bordron olmadığından vergi matrahın sıfırdan başlar. Bordron gelince Ayarlar’dan eşitleyebilirsin.',
  },
};

export const profile = {
  salaryType: 'Maaş türü',
  monthlyAmount: 'Aylık maaş',
  salaryHints: {
    gross: 'Vergi ve SGK kesilmeden önceki tutar.',
    net: 'Mesai ve ek ödemeler hariç, her ay hesabına yatan sabit tutar.',
  },
  preview: {
    grossEquivalent: 'Brüt karşılığı',
    grossSummary: '%{gross} brüt maaşla, tam ay için',
    netSummary: 'Tam ay çalışınca eline %{net} geçer',
    empty: 'Maaşını yaz, hemen hesaplayalım',
    unavailable: 'Bilgilerini yine de kaydedebilirsin; tutarlar güncellemeden sonra görünür.',
  },
  belowMinWage: {
    gross: 'Bu tutar brüt asgari ücretin (%{amount}) altında. Doğruysa devam edebilirsin.',
    net: 'Bu tutar net asgari ücretin (%{amount}) altında. Doğruysa devam edebilirsin.',
  },
  employmentStart: 'İşe giriş tarihi',
  employmentStartHint: 'Vergi dilimin, iznin ve kıdemin buna göre hesaplanır.',
  birthDate: 'Doğum tarihi',
  birthDateHint: 'İsteğe bağlı. 18 yaş ve altı ile 50 yaş ve üstü en az 20 gün izin alır.',
  birthAfterStart: 'Doğum tarihi işe giriş tarihinden önce olmalı.',
  multipliers: {
    weekday: 'Hafta içi katsayısı',
    rest: 'Hafta tatili katsayısı',
    holiday: 'Resmî tatil katsayısı',
  },
  multiplierHints: {
    weekday: 'Normal iş gününde yaptığın fazla mesai.',
    rest: 'Haftalık izin gününde yaptığın mesai.',
    holiday: 'Bayramda ve resmî tatilde yaptığın mesai.',
  },
  hourlyGross: 'brüt %{amount}/sa',
  hourlyNet: 'Bir saatinden eline %{amount} geçer.',
  unusedMultiplier: 'İş yerin resmî tatilde yevmiye ödediği için bu katsayı kullanılmıyor.',
  standardHours: 'Aylık çalışma saati',
  standardHoursHint: 'Saat ücretin, maaşının bu sayıya bölümüdür. Haftada 45 saat için 225.',
  hoursUnit: 'saat',
  payslipMonth: 'Bordronun ayı',
  previousJobHint: 'Bu, önceki işinin bordrosu. Yalnızca yeni iş yerin eski matrahını devam ettiriyorsa yaz.',
  cumulativeBase: 'Kümülatif vergi matrahı',
  cumulativeBaseHint: 'Bordroda “Küm. GV matrahı” diye geçer; %{month} dahil toplamı yaz.',
  cumulativeBaseEstimate: 'Bizim hesabımız yaklaşık %{amount}.',
};

export const pro = {
  title: 'Elegeçen Pro',
  tagline: 'Maaşın doğru yattı mı, bil.',
  benefits: {
    payslip: 'Bordronu satır satır kontrol et',
    forecast: 'Gelecek 12 ayın netini gör',
    severance: 'Kıdem ve ihbarını hesapla',
    backup: 'Şifreli yedek al',
    noAds: 'Reklamsız kullan',
  },
  plans: {
    yearly: { name: 'Yıllık', renewal: 'Her yıl yenilenir' },
    monthly: { name: 'Aylık', renewal: 'Her ay yenilenir' },
    lifetime: { name: 'Ömür boyu', renewal: 'Tek ödeme' },
  },
  buy: 'Satın al: %{plan}, %{price}',
  loadingPlans: 'Fiyatlar yükleniyor',
  waiting: 'Mağaza bekleniyor…',
  restore: 'Satın alımları geri yükle',
  renewalTerms:
    'Abonelikler, dönem bitmeden en az 24 saat önce mağaza hesabından iptal etmezsen otomatik yenilenir. Uygulamayı Pro olmadan da kullanabilirsin.',
  unavailable: {
    title: 'Mağazaya ulaşılamıyor',
    message: 'İnternet bağlantını ve mağaza hesabını kontrol et.',
  },
  pending: {
    caption: 'Onay bekliyor',
    title: 'Ödemen onay bekliyor',
    message: 'Mağaza onaylayınca Pro kendiliğinden açılır. Yeniden satın almana gerek yok.',
  },
  unverified: {
    title: 'Pro üyeliğin doğrulanmalı',
    message: 'İnternete bağlandığında Pro yeniden açılır. Kayıtların yerinde duruyor.',
  },
  active: {
    tagline: 'Tüm özellikler açık. Teşekkürler!',
    badge: 'Etkin',
    periodEnd: 'Dönem sonu: %{date}',
    manage: 'Aboneliği yönet',
    otherPlans: 'Planını değiştir',
    subscriptionReminder: 'Süren bir aboneliğin varsa mağazadan iptal et; kendiliğinden bitmez.',
  },
  lifetimeWarning: {
    title: 'Aboneliğin kendiliğinden bitmez',
    message:
      'İki kez ödememek için, ömür boyu planı aldıktan sonra “Aboneliği yönet”ten aboneliğini iptal et.',
  },
  purchased: 'Pro açıldı',
  planChangeScheduled: 'Yeni planın bu dönemin sonunda başlayacak',
  restored: 'Pro geri yüklendi',
  nothingToRestore: 'Bu mağaza hesabında etkin bir satın alım bulunamadı.',
  failures: {
    unreachable: 'Mağazaya ulaşılamadı. Bağlantını kontrol edip yeniden dene.',
    refused: 'Mağaza işlemi reddetti. Hesabını ve kartını kontrol et.',
  },
  advertisement: 'Reklam',
};

export const legal = {
  disclaimer: {
    title: 'Yasal uyarı',
    independence: {
      heading: 'Bağımsız bir uygulama',
      body: 'Elegeçen hiçbir kamu kurumuna bağlı değildir. SGK’yı, Gelir İdaresi’ni ya da bir bakanlığı temsil etmez; bu kurumlarca onaylanmış değildir.',
    },
    figures: {
      heading: 'Rakamlar yalnızca bilgi içindir',
      body: 'Vergi dilimleri, asgari ücret, tavanlar ve tatiller resmî kaynaklardan derlenir ve yeni sürümlerle güncellenir. Resmî yayın yerine geçmez; mevzuat sonradan değişmiş olabilir. Güncel rakamları gib.gov.tr, sgk.gov.tr ve csgb.gov.tr adreslerinden doğrulayabilirsin.',
    },
    advice: {
      heading: 'Hukuki ya da mali tavsiye değildir',
      body: 'Sonuçlar bilgi amaçlıdır ve girdiğin bilgilere dayanır. Sözleşmende ya da iş yerinde başka kurallar geçerli olabilir; bordrondaki bir fark tek başına hata kanıtı değildir. Adım atmadan önce muhasebeye, bir mali müşavire ya da avukata danış.',
    },
  },
  privacy: {
    title: 'Gizlilik',
    records: {
      heading: 'Kayıtların telefonunda kalır',
      body: 'Hesap da sunucu da yok. Maaşın ve günlük kayıtların yalnızca bu telefonda saklanır, telefonun bulut yedeğine girmez. Biz bunları göremeyiz.',
    },
    payslips: {
      heading: 'Bordron telefonunda okunur',
      body: 'Fotoğraf ya da PDF hiçbir yere gönderilmez; uygulama okuduktan sonra kendi kopyasını siler. Yalnızca kaydetmeyi seçtiğin rakamlar ve eşleştirdiğin satır adları saklanır.',
    },
    metrics: {
      heading: 'Metin tanıma kullanım verisi gönderir',
      body: 'Fotoğraflar ve taranmış PDF’ler Google ML Kit ile okunur. ML Kit, Google’a kullanım verileri gönderir: telefon modeli, uygulama sürümü, bir kurulum kimliği, işlem süreleri ve hata kodları. Görüntüyü ya da içindeki yazıları göndermez.',
    },
    purchases: {
      heading: 'Satın alımlar ve reklamlar',
      body: 'Ödemeyi uygulama mağazası alır. Uygulama yalnızca hangi planı aldığını öğrenir; adını ve kart bilgilerini görmez. Reklam alanı seni izlemez.',
    },
    control: {
      heading: 'Kontrol sende',
      body: 'Yedekler ve özetler yalnızca senin paylaştığın yere gider. Yedek, parolanla şifrelenir ve bu parolayı kimse kurtaramaz. Kayıtların, Ayarlar’da “Tüm verileri sil”i seçene ya da uygulamayı kaldırana kadar saklanır.',
    },
    contact: {
      heading: 'Bize ulaş',
      body: 'Gizlilikle ilgili soruların için Elegeçen’in mağaza sayfasındaki destek adresine yazabilirsin.',
    },
  },
  terms: {
    title: 'Kullanım koşulları',
    licence: {
      heading: 'Uygulamanın kullanımı',
      body: 'Elegeçen’i kendi maaşını takip etmek için kullanabilirsin. Sonuçlar bilgi amaçlıdır ve garanti içermez. Uygulama mağazasının standart lisans koşulları da geçerlidir; tüketici hakların saklıdır.',
    },
    subscriptions: {
      heading: 'Abonelikler otomatik yenilenir',
      body: 'Gösterilen ücret, onay verdiğinde mağaza hesabından alınır. Aylık ve yıllık planlar, dönem bitmeden en az 24 saat önce mağaza hesabından iptal etmezsen aynı süreyle yenilenir. Uygulamayı silmek aboneliği iptal etmez.',
    },
    lifetime: {
      heading: 'Ömür boyu satın alma',
      body: 'Bir kez ödersin, yenilenmez. Süren bir aboneliğin varsa onu iptal etmez; aboneliği mağaza hesabından iptal etmelisin.',
    },
    refunds: {
      heading: 'İade ve geri yükleme',
      body: 'İadeleri uygulama mağazası yapar; iade onaylanınca Pro sona erer. Satın alımını aynı mağaza hesabını kullanan her telefonda geri yükleyebilirsin.',
    },
    lapse: {
      heading: 'İnternetsiz kullanım ve Pro’nun bitmesi',
      body: 'Pro internetsiz 7 gün çalışır; sonra yeniden doğrulanması için bağlantı gerekir. Pro bittiğinde hiçbir kaydın silinmez; ancak yedek almak ve geri yüklemek için Pro gerekir.',
    },
  },
};

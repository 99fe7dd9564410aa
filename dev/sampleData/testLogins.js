export const ANNA = {
  email: 'anna@example.com',
  description: 'customer with orders, bonuses and coupons',
  name: 'Анна Соколова',
  phone: '+7 900 000-00-01',
  favoritePharmacyCode: 'A01',
  address: {
    line: 'ул. Петровка, 17',
    apartment: '24',
    comment: 'Подъезд 2, домофон 24',
    lat: 55.7645,
    lng: 37.6158,
  },
};

export const DOCTOR = {
  email: 'doctor@example.com',
  description: 'customer who buys hospital drugs',
  name: 'Игорь Лебедев',
  phone: '+7 900 000-00-02',
  favoritePharmacyCode: 'A02',
};

export const PHARMACIST = {
  email: 'pharmacist@example.com',
  description: "pharmacist at Anna's pharmacy",
  name: 'Мария Орлова',
  role: 'pharmacist',
  pharmacyCode: 'A01',
};

export const ADMIN = {
  email: 'admin@example.com',
  description: 'administrator',
  name: 'Елена Миронова',
  role: 'admin',
};

export const TEST_LOGINS = [ANNA, DOCTOR, PHARMACIST, ADMIN];

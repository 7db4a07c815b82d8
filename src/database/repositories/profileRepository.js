const PROFILE_ID = 'profile';

const EMPTY_PROFILE = {
  fullName: '',
  addressLines: [],
  postcode: null,
  phone: null,
  email: null,
  reference: null,
};

/** The one profile, shared by all cases. */
export const profileRepository = {
  async getProfile(connection) {
    const row = await connection.getFirst(
      'SELECT fullName, addressLines, postcode, phone, email, reference FROM profile',
    );
    return row ? { ...row, addressLines: JSON.parse(row.addressLines) } : EMPTY_PROFILE;
  },

  async saveProfile(
    connection,
    { updatedAt, fullName, addressLines, postcode, phone, email, reference },
  ) {
    await connection.run(
      `INSERT OR REPLACE INTO profile
         (id, createdAt, updatedAt, fullName, addressLines, postcode, phone, email, reference)
       VALUES (?, COALESCE((SELECT createdAt FROM profile), ?), ?, ?, ?, ?, ?, ?, ?)`,
      [
        PROFILE_ID,
        updatedAt,
        updatedAt,
        fullName,
        JSON.stringify(addressLines),
        postcode,
        phone,
        email,
        reference,
      ],
    );
  },
};

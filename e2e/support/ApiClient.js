import { randomUUID } from 'node:crypto';

/** A signed-in session that arranges and inspects data. A response other than 2xx throws. */
export class ApiClient {
  static async signIn(apiUrl, { email, password }) {
    const session = await new ApiClient(apiUrl).post('/auth/login', {
      email,
      password,
      deviceName: 'API client',
    });
    return new ApiClient(apiUrl, session);
  }

  constructor(apiUrl, { accessToken, user } = {}) {
    this.apiUrl = apiUrl;
    this.accessToken = accessToken;
    this.user = user;
  }

  async request(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        ...(this.accessToken && {
          Authorization: `Bearer ${this.accessToken}`,
        }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        // The application is restarted between tests, which closes its connections.
        Connection: 'close',
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  get = path => this.request('GET', path);
  post = (path, body, headers) => this.request('POST', path, body, headers);
  put = (path, body) => this.request('PUT', path, body);
  patch = (path, body) => this.request('PATCH', path, body);
  delete = path => this.request('DELETE', path);

  async getDesign(designNo) {
    const [{ design }] = await this.post('/designs/lookup', {
      codes: [designNo],
    });
    if (!design) {
      throw new Error(`No design has designNo ${designNo}.`);
    }
    return design;
  }

  async updateDesign(designNo, changes) {
    const { id } = await this.getDesign(designNo);
    return this.patch(`/designs/${id}`, changes);
  }

  /** Each line is {designNo, qty, size?, remark?}; size defaults to the design's first. */
  addToCart(lines) {
    return this.#sendEdits('/cart', lines, (design, line) => ({
      size: design.sizes[0] ?? null,
      ...line,
    }));
  }

  addToWishlist(designNos) {
    const items = designNos.map(designNo => ({ designNo }));
    return this.#sendEdits('/wishlist', items, () => ({}));
  }

  async placeOrder(lines, { note } = {}) {
    const { revision } = await this.addToCart(lines);
    return this.post(
      '/orders',
      { revision, note },
      { 'Idempotency-Key': randomUUID() },
    );
  }

  async #sendEdits(path, items, createFields) {
    const sentAt = new Date().toISOString();
    const edits = [];
    for (const { designNo, ...item } of items) {
      const design = await this.getDesign(designNo);
      edits.push({
        editId: randomUUID(),
        designId: design.id,
        editedAt: sentAt,
        ...createFields(design, item),
      });
    }
    return this.patch(path, { sentAt, edits });
  }
}

// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
  '/directory/version': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Describe the latest published directory */
    get: operations['getDirectoryVersion'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/directory/snapshot': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download the latest published directory */
    get: operations['getDirectorySnapshot'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/submissions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Submit a new place or a correction for review */
    post: operations['createSubmission'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/healthz': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Report that the process serves requests */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** @enum {string} */
    Category: 'food' | 'mosque' | 'stay' | 'business';
    /** @enum {string} */
    Badge: 'all_halal' | 'halal_options' | 'muslim_owned' | 'vegetarian';
    /** @enum {string} */
    Prayer: 'fajr' | 'dhuhr' | 'asr' | 'maghrib' | 'isha' | 'jumuah';
    /**
     * @description The 82 provinces and Metro Manila.
     * @enum {string}
     */
    Province:
      | 'Abra'
      | 'Agusan del Norte'
      | 'Agusan del Sur'
      | 'Aklan'
      | 'Albay'
      | 'Antique'
      | 'Apayao'
      | 'Aurora'
      | 'Basilan'
      | 'Bataan'
      | 'Batanes'
      | 'Batangas'
      | 'Benguet'
      | 'Biliran'
      | 'Bohol'
      | 'Bukidnon'
      | 'Bulacan'
      | 'Cagayan'
      | 'Camarines Norte'
      | 'Camarines Sur'
      | 'Camiguin'
      | 'Capiz'
      | 'Catanduanes'
      | 'Cavite'
      | 'Cebu'
      | 'Cotabato'
      | 'Davao de Oro'
      | 'Davao del Norte'
      | 'Davao del Sur'
      | 'Davao Occidental'
      | 'Davao Oriental'
      | 'Dinagat Islands'
      | 'Eastern Samar'
      | 'Guimaras'
      | 'Ifugao'
      | 'Ilocos Norte'
      | 'Ilocos Sur'
      | 'Iloilo'
      | 'Isabela'
      | 'Kalinga'
      | 'La Union'
      | 'Laguna'
      | 'Lanao del Norte'
      | 'Lanao del Sur'
      | 'Leyte'
      | 'Maguindanao del Norte'
      | 'Maguindanao del Sur'
      | 'Marinduque'
      | 'Masbate'
      | 'Metro Manila'
      | 'Misamis Occidental'
      | 'Misamis Oriental'
      | 'Mountain Province'
      | 'Negros Occidental'
      | 'Negros Oriental'
      | 'Northern Samar'
      | 'Nueva Ecija'
      | 'Nueva Vizcaya'
      | 'Occidental Mindoro'
      | 'Oriental Mindoro'
      | 'Palawan'
      | 'Pampanga'
      | 'Pangasinan'
      | 'Quezon'
      | 'Quirino'
      | 'Rizal'
      | 'Romblon'
      | 'Samar'
      | 'Sarangani'
      | 'Siquijor'
      | 'Sorsogon'
      | 'South Cotabato'
      | 'Southern Leyte'
      | 'Sultan Kudarat'
      | 'Sulu'
      | 'Surigao del Norte'
      | 'Surigao del Sur'
      | 'Tarlac'
      | 'Tawi-Tawi'
      | 'Zambales'
      | 'Zamboanga del Norte'
      | 'Zamboanga del Sur'
      | 'Zamboanga Sibugay';
    /** @description Permanent. Reminders and saved places refer to it. */
    PlaceId: string;
    /** Format: double */
    Latitude: number;
    /** Format: double */
    Longitude: number;
    HttpsUrl: string;
    /** @description HH:mm in Asia/Manila. */
    ClockTime: string;
    /** @description Minutes after the calculated prayer time. */
    OffsetMinutes: number;
    /** @description Distinguishes the Jumu'ah sessions of one mosque. Absent means 0. */
    SessionIndex: number;
    Place: {
      id: components['schemas']['PlaceId'];
      category: components['schemas']['Category'];
      /** @description A snake_case word such as restaurant or guest_house, or empty. */
      subcategory: string;
      name: string;
      /** @description Empty when unknown. */
      address: string;
      /** @description Empty when unknown. */
      city: string;
      province: components['schemas']['Province'];
      lat: components['schemas']['Latitude'];
      lng: components['schemas']['Longitude'];
      /** @description E.164 numbers separated by ";". */
      phone?: string;
      website?: components['schemas']['HttpsUrl'];
      facebook?: components['schemas']['HttpsUrl'];
      badges: components['schemas']['Badge'][];
      halalStatement?: string;
      sourceLabel: string;
      /** Format: date */
      sourceCheckedAt: string;
      hoursText?: string;
      tags: string[];
      /** Format: date-time */
      updatedAt: string;
    };
    /** @description Has exactly one of time and offsetMinutes. Where rows overlap, the shorter validity range wins, then the later validFrom. */
    IqamahTime: {
      placeId: components['schemas']['PlaceId'];
      prayer: components['schemas']['Prayer'];
      time?: components['schemas']['ClockTime'];
      offsetMinutes?: components['schemas']['OffsetMinutes'];
      sessionIndex?: components['schemas']['SessionIndex'];
      /** @description Weekdays. 0 is Sunday. */
      days: number[];
      /** Format: date */
      validFrom: string;
      /**
       * Format: date
       * @description Inclusive.
       */
      validTo?: string;
    };
    DirectoryVersion: {
      version: number;
      /** Format: date-time */
      publishedAt: string;
      placeCount: number;
    };
    Snapshot: {
      meta: components['schemas']['DirectoryVersion'];
      places: components['schemas']['Place'][];
      iqamahTimes: components['schemas']['IqamahTime'][];
      /** @description Maps the id of a merged place to the id that was kept. */
      placeRedirects: {
        [key: string]: components['schemas']['PlaceId'];
      };
    };
    /** @enum {string} */
    SubmissionKind: 'new' | 'correction';
    /** @enum {string} */
    ReportType: 'closed' | 'not_halal';
    /** @description The place as the submitter describes it. In a correction, an absent text field or badge list means empty; absent subcategory, tags, lat and lng mean unchanged. lat and lng come together. sourceLabel is required when badges is not empty. */
    SubmissionPayload: {
      category: components['schemas']['Category'];
      subcategory?: string;
      name: string;
      address?: string;
      city?: string;
      province: components['schemas']['Province'];
      lat?: components['schemas']['Latitude'];
      lng?: components['schemas']['Longitude'];
      /** @description Numbers separated by ";", each +63 or 0 followed by 9 or 10 digits. */
      phone?: string;
      website?: components['schemas']['HttpsUrl'];
      facebook?: components['schemas']['HttpsUrl'];
      badges?: components['schemas']['Badge'][];
      halalStatement?: string;
      sourceLabel?: string;
      hoursText?: string;
      tags?: string[];
    };
    /** @description Has exactly one of time and offsetMinutes. It corrects the rule in effect or, without one, applies to every day (Fridays for jumuah). */
    SubmittedIqamahTime: {
      prayer: components['schemas']['Prayer'];
      time?: components['schemas']['ClockTime'];
      offsetMinutes?: components['schemas']['OffsetMinutes'];
      sessionIndex?: components['schemas']['SessionIndex'];
    };
    Submission: {
      /** @description A UUID that the client generates. */
      id: string;
      kind: components['schemas']['SubmissionKind'];
      placeId?: components['schemas']['PlaceId'];
      /** @description The version from which a correction was prefilled. */
      directoryVersion?: number;
      payload: components['schemas']['SubmissionPayload'];
      /** @description Only the times that the submitter entered or changed. */
      iqamahTimes?: components['schemas']['SubmittedIqamahTime'][];
      reportType?: components['schemas']['ReportType'];
      note?: string;
      email?: string;
      /** @enum {boolean} */
      consent: true;
      /** Format: date-time */
      createdAt: string;
    };
    SubmissionReceipt: {
      id: string;
    };
    Health: {
      databaseReachable: boolean;
      directoryVersion?: number;
    };
    /** @enum {string} */
    ErrorCode:
      | 'invalid_request'
      | 'body_too_large'
      | 'not_found'
      | 'not_published'
      | 'rate_limited'
      | 'unavailable'
      | 'internal';
    ApiError: {
      code: components['schemas']['ErrorCode'];
      message: string;
      /** @description Paths of the invalid fields, such as payload.name. */
      fields: string[];
    };
  };
  responses: {
    /** @description The request is invalid or its body exceeds 64 KB. Do not retry it. */
    Refused: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['ApiError'];
      };
    };
    /** @description Nothing is published, the database is unreachable or the rate limit is exceeded. Retry later. */
    Unavailable: {
      headers: {
        'Retry-After'?: number;
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['ApiError'];
      };
    };
  };
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getDirectoryVersion: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The latest version. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DirectoryVersion'];
        };
      };
      503: components['responses']['Unavailable'];
    };
  };
  getDirectorySnapshot: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The snapshot, gzip-encoded when the client accepts gzip. */
      200: {
        headers: {
          ETag?: string;
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Snapshot'];
        };
      };
      /** @description If-None-Match holds the ETag of the latest snapshot. */
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      503: components['responses']['Unavailable'];
    };
  };
  createSubmission: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['Submission'];
      };
    };
    responses: {
      /** @description The submission is committed. A repeated id changes nothing. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SubmissionReceipt'];
        };
      };
      400: components['responses']['Refused'];
      413: components['responses']['Refused'];
      503: components['responses']['Unavailable'];
    };
  };
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The process is serving, with or without its database. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
    };
  };
}

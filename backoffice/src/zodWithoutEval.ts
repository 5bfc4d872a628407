import {config} from 'zod';

// Zod tries `new Function` as it builds its first schema, and the content security policy forbids that.
config({jitless: true});

import type {Viewer} from '../accounts/sessions';
import {handlers} from '../http/handlers';
import {toThumbnail} from '../images/convert';
import {withImages} from '../images/lifecycle';
import type {Services} from '../services';
import {askQuestion, withdrawQuestion} from './asking';
import {listFeed, listQuestionsBy} from './lists';
import {viewImageKey, viewQuestion} from './view';

export const questionRoutes = (services: Services) => {
  const {store, files} = services;

  const readImage = async (
    kind: 'questions' | 'thumbnails',
    viewer: Viewer,
    questionId: number,
  ) => ({
    bytes: await files.read(kind, viewImageKey(store, viewer, questionId)),
    cacheControl: 'private, max-age=86400',
  });

  return handlers({
    'GET /questions': ({viewer, query}) => listFeed(store, viewer, query),

    'GET /users/:id/questions': ({viewer, id, query}) =>
      listQuestionsBy(store, viewer, id, query.cursor),

    'GET /questions/:id': ({viewer, id}) => viewQuestion(store, viewer, id),

    'GET /questions/:id/image': ({viewer, id}) =>
      readImage('questions', viewer, id),

    'GET /questions/:id/thumbnail': ({viewer, id}) =>
      readImage('thumbnails', viewer, id),

    'POST /questions': async ({body, image, write}) => {
      const ask = (imageKey: string | null) =>
        write((tx, viewer) => askQuestion(tx, viewer, body, imageKey));
      return image
        ? withImages(
            services,
            [
              ['questions', image],
              ['thumbnails', await toThumbnail(image)],
            ],
            ask,
          )
        : ask(null);
    },

    'POST /questions/:id/withdraw': ({id, write}) =>
      write((tx, viewer) => withdrawQuestion(tx, viewer, id)),
  });
};

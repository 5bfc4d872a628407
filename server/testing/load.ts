import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {BEST_ANSWER_POINTS, RANKS} from '@running-q/contract';
import {inStore} from './dataDirs';
import {outcomeOf} from './outcomes';
import {Runner, samplePhoto} from './runner';

/** Like the app, it sends a request that got no reply again under the same key, once there is a server. */
class PatientRunner extends Runner {
  constructor(load) {
    super();
    this.load = load;
  }

  async send(route, call = {}) {
    const headers = {'Idempotency-Key': randomUUID()};
    for (;;) {
      while (!this.load.server) {
        await once(this.load, 'resume');
      }
      const {server} = this.load;
      try {
        this.url = server.url;
        return await super.send(route, {...call, headers});
      } catch (error) {
        if (server === this.load.server) {
          throw error;
        }
        this.load.requestsCut++;
      }
    }
  }
}

/** People who ask, answer, apply and leave without a break, and note each row that a reply promised them. */
export class Load extends EventEmitter {
  server = null;
  promised = [];
  requestsCut = 0;
  people = 0;
  isEnding = false;

  static async start(installed, server, dataDir) {
    const load = Object.assign(new Load(), {installed, server}).setMaxListeners(
      0,
    );
    load.admin = await load.newMember();
    await installed.admin(dataDir, 'grant', load.admin.email);
    load.answerers = await Promise.all(
      RANKS.map(rank => load.getScreened(rank)),
    );
    const askers = await Promise.all(RANKS.map(() => load.newMember()));
    load.ended = Promise.all([
      ...askers.map(asker => load.repeat(() => load.getAdvice(asker))),
      load.repeat(() => load.getScreened('B')),
      load.repeat(() => load.getScreened(null)),
      load.repeat(() => load.applyAndLeave()),
    ]);
    return load;
  }

  /** Call before the server goes. */
  pause() {
    this.server = null;
  }

  resume(server) {
    this.server = server;
    this.emit('resume');
  }

  /** Waits until so many more rows have been promised. */
  async advance(rows) {
    const goal = this.promised.length + rows;
    while (this.promised.length < goal) {
      await Promise.race([once(this, 'promise'), this.ended]);
    }
  }

  end() {
    this.isEnding = true;
    return this.ended;
  }

  async repeat(story) {
    while (!this.isEnding) {
      await story();
    }
  }

  note(table, row) {
    this.promised.push({table, row});
    this.emit('promise');
  }

  noteEvent({id}, type, answer) {
    this.note('notifications', {user_id: id, type, answer_id: answer.id});
  }

  notePoints({id}, question, reason, amount) {
    this.note('point_entries', {
      user_id: id,
      question_id: question.id,
      reason,
      amount,
    });
  }

  async newMember() {
    const {requestsCut} = this;
    const email = `runner${++this.people}@example.com`;
    try {
      const member = await this.installed.signUp(
        new PatientRunner(this),
        email,
      );
      this.note('users', {id: member.id});
      return member;
    } catch (error) {
      // A code works once, so a sign-in whose reply was lost starts over.
      if (error.fields?.code && this.requestsCut > requestsCut) {
        return this.newMember();
      }
      throw error;
    }
  }

  async getAdvice(asker) {
    const question = await asker.ask({}, await samplePhoto());
    this.note('questions', {id: question.id, author_id: asker.id});

    const answers = await Promise.all(
      this.answerers.map(async answerer => {
        const answer = await answerer.answer(question);
        this.note('answers', {
          id: answer.id,
          answerer_id: answerer.id,
          slot: answer.order,
        });
        this.notePoints(
          answerer,
          question,
          'answer_order',
          answer.pointsEarned,
        );
        this.noteEvent(asker, 'new_answer', answer);
        return answer;
      }),
    );

    const turn = question.id % answers.length;
    const [answerer, answer] = [this.answerers[turn], answers[turn]];
    const followUp = await asker.followUp(answer);
    this.noteEvent(answerer, 'follow_up', answer);
    const {replyText} = await answerer.reply(followUp);
    this.note('follow_ups', {id: followUp.id, reply_text: replyText});
    this.noteEvent(asker, 'follow_up_reply', answer);

    await asker.chooseBest(answer);
    this.note('questions', {id: question.id, best_answer_id: answer.id});
    this.notePoints(asker, question, 'chose_best', 10);
    this.notePoints(
      answerer,
      question,
      'best_answer',
      BEST_ANSWER_POINTS[answer.rankAtSubmit],
    );
    this.noteEvent(answerer, 'best_selected', answer);
  }

  /** With no rank, the application is rejected. */
  async getScreened(rank) {
    const applicant = await this.newMember();
    const {id} = await applicant.apply();
    this.note('applications', {id, user_id: applicant.id});
    await applicant.replacePhoto({id});

    const {status} = await (rank
      ? this.admin.approve({id}, rank)
      : this.admin.reject({id}));
    this.note('applications', {id, status});
    this.note('users', {id: applicant.id, rank});
    this.note('notifications', {user_id: applicant.id, outcome: status});
    return applicant;
  }

  async applyAndLeave() {
    const applicant = await this.newMember();
    await applicant.apply();
    expect(['ok', 'unauthenticated']).toContain(
      await outcomeOf(applicant.withdrawAccount()),
    );
    this.note('users', {id: applicant.id, nickname: 'Withdrawn user'});
  }
}

/** Those of the promised rows that the store lacks. */
export const lostFrom = (dataDir, promised) =>
  inStore(dataDir, database =>
    promised.filter(({table, row}) => {
      const matches = Object.keys(row).map(column => `${column} IS @${column}`);
      return !database
        .prepare(`SELECT 1 FROM ${table} WHERE ${matches.join(' AND ')}`)
        .get(row);
    }),
  );

import type { IdeaWording } from '../../domain/ideas/sentences';

export const th: IdeaWording = {
  actions: {
    small: ['เซอร์ไพรส์{name}ด้วย{thing}', 'ทำวันธรรมดาของ{name}ให้พิเศษขึ้นด้วย{thing}'],
    quote: ['เคยจดไว้ว่า {thing} สัปดาห์นี้ลองทำให้{name}ดูสักครั้ง'],
  },
  romantic: {},
  plain: 'สำหรับ{name}: {thing}',
  withoutNote: 'เรื่องเล็ก ๆ เพื่อ{name}',
  list: (things) => things.map(({ words }) => words).join('หรือ'),
  join: (pieces) => pieces.join(''),
};

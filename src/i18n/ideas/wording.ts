import type { IdeaWording } from '../../domain/ideas/sentences';
import type { Language } from '../../domain/records';
import { en } from './en';
import { th } from './th';

const WORDINGS: Record<Language, IdeaWording> = { en, th };

export const getIdeaWording = (language: Language): IdeaWording => WORDINGS[language];

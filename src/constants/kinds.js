export const PEST_KINDS = ['insect', 'disease'];

export const KIND_ICONS = { insect: 'bug-outline', disease: 'leaf-outline' };

export * from './box';
export * from './lathe';
export * from './meshing';
export * from './sampling';
export * from './sweep';
export * from './transforms';

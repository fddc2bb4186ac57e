import { AnimationMixer, Group, Mesh, type Material } from 'three';
import { clone as cloneWithSkeletons } from 'three/examples/jsm/utils/SkeletonUtils.js';

import type { ModelState } from './frameState';
import { createContactShadow, createOutline } from './indicators';
import { replaceMaterials, type LoadedModel } from './loadUsdzModel';

const GHOST_OPACITY = 0.6;
/** A flatter model, such as a rug, blocks no ambient light. */
const MIN_CONTACT_SHADOW_HEIGHT_METERS = 0.05;

function createGhostMaterial(material: Material): Material {
  return Object.assign(material.clone(), { transparent: true, opacity: GHOST_OPACITY });
}

/** One instance of a model, with its outline, contact shadow and animation pose. */
export class ModelNode {
  readonly root = new Group();

  private readonly outline: Group;
  private readonly contactShadow: Mesh;
  private readonly mixer: AnimationMixer;

  constructor(
    private readonly model: LoadedModel,
    isGhost: boolean,
  ) {
    const content = cloneWithSkeletons(model.root);
    content.traverse((object) => {
      if (!isGhost || !(object instanceof Mesh)) return;
      replaceMaterials(object, createGhostMaterial);
      object.castShadow = false;
    });
    this.outline = createOutline(model.size);
    this.contactShadow = createContactShadow(model.size);
    this.mixer = new AnimationMixer(content);
    this.root.add(content, this.outline, this.contactShadow);
  }

  applyState({ pose, scale, isOutlined, isOnSurface, timelineSeconds }: ModelState): void {
    const { root, mixer, model } = this;
    root.matrix.fromArray(pose).decompose(root.position, root.quaternion, root.scale);
    root.scale.setScalar(scale);
    this.outline.visible = isOutlined;
    this.contactShadow.visible =
      isOnSurface && model.size.y * scale > MIN_CONTACT_SHADOW_HEIGHT_METERS;

    if (timelineSeconds === null) {
      mixer.stopAllAction();
    } else {
      mixer.clipAction(model.timeline).play().time = timelineSeconds;
      mixer.update(0);
    }
  }
}
